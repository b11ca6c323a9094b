{% extends "admin/layout.html" %}
{% import "admin/parts.html" as parts with context %}

{% block heading %}Custom apps{% endblock %}
{% block actions %}{{ parts.render_status_filter(page, ["new", "approved", "rejected"]) }}{% endblock %}

{% block page %}
  {% for app_request in page.requests %}
    {% set church = churches_by_id[app_request.church_id] %}
    <article class="card" aria-label="{{ app_request.app_name }}">
      <div class="split">
        <div>
          <h2>{{ app_request.app_name }}</h2>
          <p><a href="/admin/churches/{{ church.id }}">{{ church.name }}</a>, {{ church.town }}</p>
        </div>
        {% if app_request.status == "new" %}
          <a class="button compact" href="/admin/custom-apps/{{ church.id }}">Review</a>
        {% elif church.link_scheme %}
          <code>{{ church.link_scheme }}://</code>
        {% endif %}
      </div>
      {{ parts.render_requester(app_request) }}
    </article>
  {% else %}
    {{ parts.render_empty_state(
      "Nothing is waiting" if page.status == "new" else "No requests have been " ~ page.status,
      "A church’s owner asks for an app of its own from the staff dashboard."
    ) }}
  {% endfor %}
  {{ parts.render_pagination(page) }}
{% endblock %}
