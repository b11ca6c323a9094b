{% extends "admin/layout.html" %}
{% import "admin/parts.html" as parts with context %}

{% block heading %}Church requests{% endblock %}
{% block actions %}{{ parts.render_status_filter(page, ["new", "added", "rejected"]) }}{% endblock %}

{% block page %}
  {% for church_request in page.requests %}
    {% set is_waiting = church_request.status == "new" %}
    {% set churches = similar_churches[church_request.id] %}
    <article class="card" aria-label="{{ church_request.church_name }}">
      <div class="split">
        <div>
          {% if is_waiting %}
            <span class="badge {{ 'info' if church_request.church_id else 'accent' }}">
              {{- "Asks to manage" if church_request.church_id else "New church" -}}
            </span>
          {% endif %}
          <h2>{{ church_request.church_name }}</h2>
          <p>{{ church_request.town }}, {{ get_country_name(church_request.country) }}</p>
        </div>
        {% if is_waiting %}
          <a class="button compact" href="/admin/requests/{{ church_request.id }}">Review</a>
        {% endif %}
      </div>
      {{ parts.render_requester(church_request, church_request.contact_name) }}
      {% if churches %}
        <div class="inset">
          <h3>{{ "In the directory" if church_request.church_id else "Similar churches" }}</h3>
          {% for church in churches %}{{ parts.render_church_row(church) }}{% endfor %}
        </div>
      {% endif %}
    </article>
  {% else %}
    {{ parts.render_empty_state(
      "Nothing is waiting" if page.status == "new" else "No requests have been " ~ page.status,
      "Requests arrive here when readers can’t find their church, or ask to manage one."
    ) }}
  {% endfor %}
  {{ parts.render_pagination(page) }}
{% endblock %}
