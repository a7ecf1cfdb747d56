{% extends "base.html" %}

{% block language %}{{ language }}{% endblock %}
{% block site_name %}{{ texts.brand }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/console/static/website.css">
{% endblock %}

{% block body %}
<header>
  <div class="bar">
    <strong class="brand"><img src="/console/static/icon.png" alt="" width="32" height="32">{{ texts.brand }}</strong>
    {% if language == "ko" %}
    <a href="?lang=en" lang="en" hreflang="en">English</a>
    {% else %}
    <a href="?lang=ko" lang="ko" hreflang="ko">한국어</a>
    {% endif %}
  </div>
</header>
<main>{% block content %}{% endblock %}</main>
<footer>
  <p class="links">
    {% for name, title in titles.items() %}
    <a href="/policies/{{ name }}?lang={{ language }}">{{ title }}</a>
    {% endfor %}
    <a href="/delete-account?lang={{ language }}">{{ texts.deletion_title }}</a>
  </p>
  <p class="footnote">{{ operator_name }}<br><a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
</footer>
{% endblock %}
