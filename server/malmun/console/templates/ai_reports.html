{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/ai-reports" %}

{% block title %}AI output reports{% endblock %}
{% block lead %}Confirm output that really was wrong or offensive. Nobody is suspended from here.{% endblock %}

{% block content %}
{% if reports %}
{% call parts.render_table(["Reason", "Exchange", "Reporter", "Decision"]) %}
{% for report in reports %}
<tr>
  {{ parts.render_reason_cell(report, report.created_at) }}
  <td>
    <p class="overline">The learner said</p>
    <p class="transcript" lang="{{ report.lang }}">{{ report.learner_text }}</p>
    <p class="overline">The AI answered</p>
    <p class="transcript">{{ report.output_text }}</p>
  </td>
  <td data-label="Reporter">
    <p>{{ parts.render_user(report.reporter) }}</p>
    <p class="detail">Source: {{ "Feedback card" if report.output_kind == "feedbackItem" else "AI Chat" }}</p>
    {{ parts.render_note(report) }}
  </td>
  <td>
    <form class="actions" method="post" action="/console/ai-reports/{{ report.id }}">
      {{ parts.render_csrf_field(visit.csrf_token) }}
      <button name="decision" value="dismiss">Dismiss</button>
      <button class="primary" name="decision" value="confirm">Confirm problem</button>
    </form>
  </td>
</tr>
{% endfor %}
{% endcall %}
{% else %}
{{ parts.render_empty_state("No open reports", "Reports on feedback and chat replies will appear here.") }}
{% endif %}
{{ parts.render_remainder(reports | length, counts.ai_report_count) }}
{% endblock %}
