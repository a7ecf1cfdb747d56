{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/ai-reports" %}

{% block title %}AI output reports{% endblock %}
{% block lead %}Confirm output that really was wrong or offensive. Nobody is suspended from here.{% endblock %}

{% block content %}
{% for report in reports %}
<article class="card">
  <div class="row">{{ parts.render_reason(report) }} {{ parts.render_time(report.created_at) }}</div>
  <div>
    <p class="overline">The learner said</p>
    <p class="transcript" lang="{{ report.lang }}">{{ report.learner_text }}</p>
  </div>
  <div>
    <p class="overline">The AI answered</p>
    <p class="transcript">{{ report.output_text }}</p>
  </div>
  {{ parts.render_note(report) }}
  <dl>
    <div><dt>Reporter</dt><dd>{{ parts.render_user(report.reporter) }}</dd></div>
    <div><dt>Source</dt><dd>{{ "Feedback card" if report.output_kind == "feedbackItem" else "AI Chat" }}</dd></div>
  </dl>
  <form class="actions" method="post" action="/console/ai-reports/{{ report.id }}">
    {{ parts.render_csrf_field(visit.csrf_token) }}
    <button name="decision" value="dismiss">Dismiss</button>
    <button class="primary" name="decision" value="confirm">Confirm problem</button>
  </form>
</article>
{% else %}
{{ parts.render_empty_state("No open reports", "Reports on feedback and chat replies will appear here.") }}
{% endfor %}
{{ parts.render_remainder(reports | length, counts.ai_report_count) }}
{% endblock %}
