{% extends "website/page.html" %}
{% import "parts.html" as parts %}

{% block title %}{{ texts.deleted_title }}{% endblock %}

{% block content %}
{{ parts.render_empty_state(texts.deleted_title, texts.deleted_lead) }}
<p class="notice warning">{{ texts.billing_note }}</p>
{% endblock %}
