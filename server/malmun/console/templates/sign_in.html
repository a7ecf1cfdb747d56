{% extends "base.html" %}
{% import "parts.html" as parts %}

{% block title %}Sign in{% endblock %}

{% block body %}
<main class="centred">
  <img src="/console/static/icon.png" alt="" width="72" height="72">
  <h1>Malmun moderation</h1>
  <p class="lead">Sign in as a moderator.</p>
  <form class="card" method="post" action="/console/sign-in">
    {{ parts.render_csrf_field(csrf_token) }}
    {% if problem is defined %}
    <p class="notice error" role="alert">
      {% if problem == "credentials" %}That email and password don’t match a moderator.
      {% elif problem == "limit" %}Too many tries. Try again in {{ minutes }} min.
      {% else %}This form expired, or your browser refused its cookie. Try again.
      {% endif %}
    </p>
    {% endif %}
    <label>Email <input type="email" name="email" value="{{ email | default('') }}" autocomplete="username" required></label>
    <label>Password <input type="password" name="password" autocomplete="current-password" required></label>
    <button class="primary">Sign in</button>
  </form>
</main>
{% endblock %}
