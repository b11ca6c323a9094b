{% extends "admin/layout.html" %}
{% import "admin/fields.html" as fields with context %}
{% import "admin/parts.html" as parts with context %}

{% block overline %}Church{% endblock %}
{% block heading %}{{ church.name }}{% endblock %}
{% block actions %}
  <a class="button secondary compact" href="/admin/churches/{{ church.id }}/edit">Edit details</a>
{% endblock %}

{% block page %}
  {% set path = "/admin/churches/" ~ church.id %}
  <div class="columns">
    <div class="stack">
      <section class="card">
        <h2>Details</h2>
        <dl>
          {% for label, value in [
            ("Address", parts.render_location(church)),
            ("Time zone", church.time_zone),
            ("Phone", church.phone),
            ("Email", church.email),
            ("Website", church.website),
            ("Service times", church.service_times),
            ("Church ID", church.id),
          ] if value %}
            <dt>{{ label }}</dt>
            <dd class="multiline">{{ value }}</dd>
          {% endfor %}
        </dl>
      </section>
      <section class="card">
        <h2>Staff</h2>
        {% for member in staff %}
          <div class="row">
            <span class="row-text">
              <strong>{{ member.display_name }}</strong>
              <span class="muted">{{ member.email }}</span>
            </span>
            <span class="badge {{ 'accent' if member.role == 'owner' else 'neutral' }}">{{ member.role }}</span>
            {{ fields.render_confirmation(
              "Remove",
              path ~ "/staff/" ~ member.id ~ "/remove",
              ("This is the only owner. " if owner_options == [(member.id, member.email)] else "") ~ "They lose access at once. Their posts stay.",
              "Remove " ~ member.email
            ) }}
          </div>
        {% else %}
          <p>Nobody manages this church yet. The app tells its readers so, and invites them to get in touch.</p>
        {% endfor %}
      </section>
      {% call fields.render_form(path ~ "/owners", "card") %}
        <h2>Invite an owner</h2>
        {{ fields.render_input("owner_email", "Owner’s email", "email", hint="They get access at once, and an email that says how to sign in.") }}
        {% if owner_options %}
          {{ fields.render_select("replaced_owner_id", "In place of", owner_options, "Nobody: keep the current owners", is_optional=true) }}
        {% endif %}
        <button class="button">Send invitation</button>
      {% endcall %}
    </div>
    <div class="stack">
      <section class="card">
        {% set is_hidden = church.status == "hidden" %}
        <div class="split">
          <h2>Directory</h2>
          <span class="badge {{ 'danger' if is_hidden else 'success' }}">{{ "Hidden" if is_hidden else "Listed" }}</span>
        </div>
        {% if is_hidden %}
          <p>Readers can’t find it, and its followers see “This church is no longer available”.</p>
          {% call fields.render_form(path ~ "/restore") %}<button class="button compact">Restore</button>{% endcall %}
        {% else %}
          <p>Readers can find and follow this church.</p>
          {{ fields.render_confirmation(
            "Hide",
            path ~ "/hide",
            "Its followers will see “This church is no longer available”. Nothing is deleted, and you can restore it.",
            "Hide this church"
          ) }}
        {% endif %}
      </section>
      {% call fields.render_form(path ~ "/link-scheme", "card") %}
        <h2>Custom app</h2>
        {{ fields.render_input("link_scheme", "Link scheme", hint="Sign-in links that this church’s own app asks for open with this scheme.", is_optional=true) }}
        <button class="button secondary compact">Save scheme</button>
      {% endcall %}
    </div>
  </div>
{% endblock %}
