{% extends "base.html" %}
{% import "admin/fields.html" as fields with context %}

{% block title %}Sign in · Belfry back office{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/forms.css">{% endblock %}

{% block content %}
  <div>
    <p class="overline">Back office</p>
    <h1>Sign in</h1>
  </div>
  {% if "form" in form.errors %}<p class="notice danger" role="alert">{{ form.errors.form }}</p>{% endif %}
  {% call fields.render_form("/admin/sign-in") %}
    {{ fields.render_input("email", "Email", "email", "username") }}
    {{ fields.render_input("password", "Password", "password", "current-password") }}
    <button class="button">Sign in</button>
  {% endcall %}
  <p class="muted">This is for Belfry’s operators. Church staff sign in from the app’s settings.</p>
{% endblock %}
