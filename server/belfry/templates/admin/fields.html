{# Form controls. Import with context: they read `form` and `csrf_token`. #}

{% macro render_form(action, class_name="stack") %}
  <form class="{{ class_name }}" method="post" action="{{ action }}" novalidate>
    <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
    {{ caller() }}
  </form>
{% endmacro %}

{# The caller draws the control, with the attributes and the value that it is given. #}
{% macro render_field(name, label, hint, is_optional, is_wide) %}
  {% set error = form.errors.get(name) %}
  {% set value = form.values.get(name) %}
  <div class="field {{ 'wide' if is_wide else '' }}">
    <label for="{{ name }}">{{ label }}{% if is_optional %} <span class="muted">(optional)</span>{% endif %}</label>
    {{ caller(
      {
        "id": name,
        "name": name,
        "required": none if is_optional else "required",
        "aria-invalid": "true" if error else none,
        "autofocus": "autofocus" if error else none,
        "aria-describedby": name ~ "-note" if error or hint else none,
      } | xmlattr,
      "" if value is none else value
    ) }}
    {% if error or hint %}
      <p id="{{ name }}-note" class="{{ 'field-error' if error else 'muted' }}">{{ error or hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_input(name, label, type="text", autocomplete="off", hint=none, is_optional=false, is_wide=false) %}
  {% call(attributes, value) render_field(name, label, hint, is_optional, is_wide) %}
    <input{{ attributes }} type="{{ type }}" autocomplete="{{ autocomplete }}" value="{{ value }}">
  {% endcall %}
{% endmacro %}

{% macro render_textarea(name, label, hint=none, is_optional=false) %}
  {% call(attributes, value) render_field(name, label, hint, is_optional, true) %}
    <textarea{{ attributes }} rows="3">{{ value }}</textarea>
  {% endcall %}
{% endmacro %}

{% macro render_select(name, label, options, empty_label, hint=none, is_optional=false) %}
  {% call(attributes, value) render_field(name, label, hint, is_optional, false) %}
    <select{{ attributes }}>
      <option value="">{{ empty_label }}</option>
      {% for option_value, option_label in options %}
        <option value="{{ option_value }}"{{ " selected" if option_value | string == value else "" }}>{{ option_label }}</option>
      {% endfor %}
    </select>
  {% endcall %}
{% endmacro %}

{% macro render_checkbox(name, label, hint) %}
  <label class="checkbox">
    <input type="checkbox" name="{{ name }}" value="true"{{ " checked" if form.values.get(name) else "" }}>
    <span><strong>{{ label }}</strong><br><span class="muted">{{ hint }}</span></span>
  </label>
{% endmacro %}

{# A second step before an action that is hard to undo. #}
{% macro render_confirmation(summary, action, question, button_label, variant="destructive") %}
  <details class="confirmation">
    <summary class="button secondary compact">{{ summary }}</summary>
    {% call render_form(action) %}
      <p>{{ question }}</p>
      <button class="button compact {{ variant }}">{{ button_label }}</button>
    {% endcall %}
  </details>
{% endmacro %}

{% macro render_rejection(action) %}
  {% call render_form(action, "card") %}
    <h2>Reject the request</h2>
    {{ render_textarea("reason", "Reason", hint="The requester is emailed these words.") }}
    <button class="button destructive">Reject</button>
  {% endcall %}
{% endmacro %}

{% macro render_church_fields() %}
  <div class="field-grid">
    {{ render_input("name", "Church name", is_wide=true) }}
    {{ render_input("address", "Street address", is_optional=true, is_wide=true) }}
    {{ render_input("suburb", "Suburb", is_optional=true) }}
    {{ render_input("town", "Town") }}
    {{ render_input("postcode", "Postcode", is_optional=true) }}
    {{ render_select("country", "Country", country_options, "Choose a country") }}
    {{ render_select("time_zone", "Time zone", time_zone_options, "Automatic, if the country has only one") }}
    {{ render_input("phone", "Phone", "tel", is_optional=true) }}
    {{ render_input("email", "Church email", "email", is_optional=true) }}
    {{ render_input("website", "Website", "url", is_optional=true) }}
    {{ render_input("latitude", "Latitude", is_optional=true) }}
    {{ render_input("longitude", "Longitude", is_optional=true) }}
    {{ render_textarea("service_times", "Service times", is_optional=true) }}
  </div>
{% endmacro %}
