{% extends "website/page.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
<div>
  <p class="overline">{{ texts.effective_date.format(date=document.effective_date) }}</p>
  <h1>{{ document.title }}</h1>
</div>
{% for section in document.sections %}
<section class="card">
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
