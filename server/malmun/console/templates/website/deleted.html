{% extends "website/page.html" %}

{% block title %}{{ texts.deleted_title }}{% endblock %}

{% block content %}
<div class="card empty">
  <img src="/console/static/icon.png" alt="" width="64" height="64">
  <h1>{{ texts.deleted_title }}</h1>
  <p>{{ texts.deleted_lead }}</p>
</div>
<p class="notice warning">{{ texts.billing_note }}</p>
{% endblock %}
