{% extends "website/page.html" %}
{% import "parts.html" as parts %}

{% block title %}{{ texts.deletion_title }}{% endblock %}

{% block content %}
<h1>{{ texts.deletion_title }}</h1>
<p class="lead">{{ texts.deletion_lead }}</p>
{% if problem is defined %}
<p class="notice error" role="alert">{{ problem }}</p>
{% endif %}
<ul class="card facts">
  {% for fact in texts.deletion_facts %}
  <li>{{ fact }}</li>
  {% endfor %}
</ul>
<p class="notice warning">{{ texts.billing_note }}</p>
<form class="card" method="post" action="/delete-account?lang={{ language }}">
  {{ parts.render_csrf_field(csrf_token) }}
  <label>{{ texts.email }} <input type="email" name="email" value="{{ email | default('') }}" autocomplete="username" required></label>
  <label>{{ texts.password }} <input type="password" name="password" autocomplete="current-password" required></label>
  <label class="checkbox"><input type="checkbox" name="confirmation" required> {{ texts.confirmation }}</label>
  <button class="danger filled">{{ texts.submit }}</button>
</form>
<p class="detail">{{ texts.help.format(support_email=support_email) }}</p>
{% endblock %}
