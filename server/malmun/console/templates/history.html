{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/history" %}

{% block title %}History{% endblock %}
{% block lead %}Every decision and who made it, latest first.{% endblock %}

{% block content %}
{% for report in history.reports %}
<article class="card">
  <div class="row">{{ parts.render_reason(report) }} {{ parts.render_time(report.decided_at) }}</div>
  <h2>{{ parts.DECISIONS[report.decision] }}</h2>
  {% if report.output_text is defined %}<p class="transcript">{{ report.output_text }}</p>{% endif %}
  {{ parts.render_note(report) }}
  <dl>
    {% if report.output_text is not defined %}
    <div><dt>Reported user</dt><dd>{{ parts.render_user(report.reported) }}</dd></div>
    {% endif %}
    <div><dt>Decided by</dt><dd>{{ report.moderator.email }}</dd></div>
  </dl>
</article>
{% else %}
{{ parts.render_empty_state("No decisions yet", "Reports move here when a moderator decides them.") }}
{% endfor %}
{% if history.next_before %}
<p class="footnote"><a href="/console/history?before={{ history.next_before.isoformat() | urlencode }}">Older decisions</a></p>
{% endif %}
{% endblock %}
