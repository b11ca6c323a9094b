{% extends "base.html" %}

{% block title %}{{ title }} · Belfry back office{% endblock %}

{% block content %}
  <div>
    <p class="overline">Back office</p>
    <h1>{{ title }}</h1>
  </div>
  <p>{{ message }}</p>
  <a class="button" href="/admin">Go to the requests</a>
{% endblock %}
