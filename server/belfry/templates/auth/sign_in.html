{% extends "base.html" %}

{% block title %}Sign in to {{ app_name }}{% endblock %}

{% block content %}
<p class="overline">Staff sign-in</p>
{% if is_link_valid %}
<h1>You’re nearly in</h1>
<p>Tap the button to finish in the app.</p>
<a class="button" href="{{ app_url }}">Open {{ app_name }}</a>
<p class="muted">Not on your phone? Open the app there, and type the code from the email.</p>
{% elif has_token %}
<h1>This link has expired</h1>
<p>Each link works once, and only the newest one works. Ask for a new one in the app.</p>
<a class="button" href="{{ app_url }}">Open {{ app_name }}</a>
{% else %}
<h1>Welcome</h1>
<p>Open the app, enter your email address and tap “Email me a link”.</p>
<a class="button" href="{{ app_url }}">Open {{ app_name }}</a>
<p class="muted">If nothing happens, install the {{ app_name }} app on your phone first.</p>
{% endif %}
{% endblock %}
