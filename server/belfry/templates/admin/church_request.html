{% extends "admin/layout.html" %}
{% import "admin/fields.html" as fields with context %}
{% import "admin/parts.html" as parts with context %}

{% block overline %}{{ "Request to manage a church" if church_request.church_id else "Request for a new church" }}{% endblock %}
{% block heading %}{{ church_request.church_name }}{% endblock %}

{% block page %}
  {% set path = "/admin/requests/" ~ church_request.id %}
  <div class="columns">
    <div class="stack">
      <section class="card">
        <h2>{{ church_request.town }}, {{ get_country_name(church_request.country) }}</h2>
        {{ parts.render_requester(church_request, church_request.contact_name) }}
      </section>
      <section class="card">
        <h2>{{ "In the directory" if church_request.church_id else "Similar churches" }}</h2>
        {% for church in similar_churches %}
          <div class="inset">
            {{ parts.render_church_row(church) }}
            {{ fields.render_confirmation(
              "Make the requester its owner",
              path ~ "/approve/" ~ church.id,
              church_request.email ~ " will be able to post for " ~ church.name ~ " and manage its staff. Check first that they speak for it.",
              "Approve as owner",
              "primary"
            ) }}
          </div>
        {% else %}
          <p>No church in {{ church_request.town }} has a name like this one.</p>
        {% endfor %}
      </section>
      {% if not church_request.church_id %}
        {% call fields.render_form(path ~ "/add", "card") %}
          <h2>Add the church</h2>
          {{ fields.render_church_fields() }}
          {{ fields.render_checkbox(
            "invites_requester",
            "Invite the requester as its owner",
            "Anyone can send a request, so check first that " ~ church_request.email ~ " speaks for the church."
          ) }}
          <button class="button">Add</button>
        {% endcall %}
      {% endif %}
    </div>
    {{ fields.render_rejection(path ~ "/reject") }}
  </div>
{% endblock %}
