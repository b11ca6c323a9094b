{% extends "admin/layout.html" %}
{% import "admin/parts.html" as parts with context %}

{% block heading %}Churches{% endblock %}
{% block actions %}<a class="button compact" href="/admin/churches/new">New church</a>{% endblock %}

{% block page %}
  <form class="search" role="search" action="/admin/churches">
    <input type="search" name="q" value="{{ query }}" aria-label="Search churches" placeholder="Name, town, postcode or ID">
    <button class="button secondary">Search</button>
  </form>
  {% if churches %}
    <section class="card list">
      <h2 class="group-heading">{{ "Results" if query else "Recently joined by staff" }}</h2>
      {% for church in churches %}{{ parts.render_church_row(church) }}{% endfor %}
    </section>
    {% if query and is_truncated %}
      <p class="muted">These are the first {{ churches | length }}. Add a town or postcode to narrow the search.</p>
    {% endif %}
  {% elif query %}
    {{ parts.render_empty_state("No church matches", "Check the spelling, try fewer words, or add it as a new church.") }}
  {% else %}
    {{ parts.render_empty_state("Search the directory", "The search finds hidden churches too.") }}
  {% endif %}
{% endblock %}
