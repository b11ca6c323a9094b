{# Pieces that several pages show. Import with context. #}

{% macro render_location(church) %}
  {{- [church.address, church.suburb, church.town, church.postcode, get_country_name(church.country)] | select | join(", ") -}}
{% endmacro %}

{% macro render_church_row(church) %}
  <a class="row" href="/admin/churches/{{ church.id }}">
    <span class="row-text">
      <strong>{{ church.name }}</strong>
      <span class="muted">{{ render_location(church) }}</span>
    </span>
    {% if church.status == "hidden" %}<span class="badge danger">Hidden</span>{% endif %}
    {% if church.has_staff %}
      <span class="badge success">Has staff</span>
    {% else %}
      <span class="badge neutral">No staff</span>
    {% endif %}
  </a>
{% endmacro %}

{% macro render_requester(queued_request, name=none) %}
  <p class="muted">
    {% if name %}{{ name }} · {% endif %}
    <a href="mailto:{{ queued_request.email | urlencode | replace('%40', '@') }}">{{ queued_request.email }}</a>
    · {{ queued_request.created_at.day }} {{ queued_request.created_at.strftime("%B %Y") }}
  </p>
  {% if queued_request.message %}<blockquote>{{ queued_request.message }}</blockquote>{% endif %}
  {% if queued_request.rejection_reason %}
    <p class="notice danger multiline">Rejected: {{ queued_request.rejection_reason }}</p>
  {% endif %}
{% endmacro %}

{% macro render_empty_state(title, message) %}
  <div class="empty-state">
    <img src="/static/bell.svg" alt="" width="56" height="56">
    <h2>{{ title }}</h2>
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{% macro render_status_filter(page, statuses) %}
  <nav class="chips" aria-label="Status">
    {% for status in statuses %}
      <a href="?status={{ status }}" {% if status == page.status %}aria-current="page"{% endif %}>
        {{- "Waiting" if status == "new" else status | capitalize -}}
      </a>
    {% endfor %}
  </nav>
{% endmacro %}

{% macro render_pagination(page) %}
  {% if page.number > 1 or page.has_next %}
    <nav class="split" aria-label="Pages">
      {% if page.number > 1 %}
        <a class="button secondary compact" href="?status={{ page.status }}&amp;page={{ page.number - 1 }}">Previous</a>
      {% endif %}
      <span class="muted">Page {{ page.number }}</span>
      {% if page.has_next %}
        <a class="button secondary compact" href="?status={{ page.status }}&amp;page={{ page.number + 1 }}">Next</a>
      {% endif %}
    </nav>
  {% endif %}
{% endmacro %}
