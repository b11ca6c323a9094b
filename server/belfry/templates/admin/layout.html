{% extends "base.html" %}
{% import "admin/fields.html" as fields with context %}

{% macro render_tab(path, label, count=0) %}
  <a href="{{ path }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>
    {{ label }}
    {% if count %}<span class="count">{{ count }}<span class="visually-hidden"> waiting</span></span>{% endif %}
  </a>
{% endmacro %}

{% block title %}{{ self.heading() }} · Belfry back office{% endblock %}
{% block head %}
  <link rel="stylesheet" href="/static/forms.css">
  <link rel="stylesheet" href="/static/admin.css">
{% endblock %}

{% block body %}
  <header class="top-bar">
    <div class="top-bar-content">
      <a class="brand" href="/admin"><img src="/static/bell.svg" alt="" width="36" height="36">Belfry</a>
      <nav aria-label="Back office">
        {{ render_tab("/admin/requests", "Requests", waiting.church_request_count) }}
        {{ render_tab("/admin/churches", "Churches") }}
        {{ render_tab("/admin/custom-apps", "Custom apps", waiting.custom_app_request_count) }}
      </nav>
      {% call fields.render_form("/admin/sign-out", "account") %}
        <span class="muted">{{ operator.email }}</span>
        <button class="button secondary compact">Sign out</button>
      {% endcall %}
    </div>
  </header>
  <main class="page">
    {% if notice %}<p class="notice success" role="status">{{ notice }}</p>{% endif %}
    {% if form.errors %}
      <p class="notice danger" role="alert">Nothing was saved. Please check the marked fields.</p>
    {% endif %}
    <div class="split">
      <div>
        <p class="overline">{% block overline %}Back office{% endblock %}</p>
        <h1>{% block heading %}{% endblock %}</h1>
      </div>
      {% block actions %}{% endblock %}
    </div>
    {% block page %}{% endblock %}
  </main>
{% endblock %}
