{% extends "admin/layout.html" %}
{% import "admin/fields.html" as fields with context %}
{% import "admin/parts.html" as parts with context %}

{% block overline %}Request for a custom app{% endblock %}
{% block heading %}{{ app_request.app_name }}{% endblock %}

{% block page %}
  {% set path = "/admin/custom-apps/" ~ church.id %}
  <div class="columns">
    <div class="stack">
      <section class="card">
        <h2><a href="/admin/churches/{{ church.id }}">{{ church.name }}</a>, {{ church.town }}</h2>
        {{ parts.render_requester(app_request) }}
      </section>
      {% call fields.render_form(path ~ "/approve", "card") %}
        <h2>Approve the app</h2>
        <p>Build its brand with this link scheme and the church ID <code>{{ church.id }}</code>.</p>
        {{ fields.render_input("link_scheme", "Link scheme", hint="For example, gracechurch. Sign-in links open the app with it.") }}
        <button class="button">Approve</button>
      {% endcall %}
    </div>
    {{ fields.render_rejection(path ~ "/reject") }}
  </div>
{% endblock %}
