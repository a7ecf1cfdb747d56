{% extends "website/page.html" %}

{% block title %}{{ texts.not_found_title }}{% endblock %}

{% block content %}
<div class="card empty">
  <img src="/console/static/icon.png" alt="" width="64" height="64">
  <h1>{{ texts.not_found_title }}</h1>
  <p>{{ texts.not_found_lead }}</p>
</div>
{% endblock %}
