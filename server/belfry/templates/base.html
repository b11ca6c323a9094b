<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}Belfry{% endblock %}</title>
    <link rel="icon" href="/static/bell.svg">
    <link rel="stylesheet" href="/static/belfry.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <main class="panel">
      <img class="mark" src="/static/bell.svg" alt="" width="64" height="64">
      {% block content %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
