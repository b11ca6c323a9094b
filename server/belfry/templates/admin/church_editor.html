{% extends "admin/layout.html" %}
{% import "admin/fields.html" as fields with context %}

{% block overline %}{{ "Edit church" if church else "Churches" }}{% endblock %}
{% block heading %}{{ church.name if church else "New church" }}{% endblock %}

{% block page %}
  {% set path = "/admin/churches/" ~ church.id if church else "/admin/churches" %}
  {% call fields.render_form(path ~ ("/edit" if church else "/new"), "card") %}
    {{ fields.render_church_fields() }}
    <div class="buttons">
      <a class="button secondary" href="{{ path }}">Cancel</a>
      <button class="button">{{ "Save" if church else "Create church" }}</button>
    </div>
  {% endcall %}
{% endblock %}
