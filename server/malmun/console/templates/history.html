{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/history" %}

{% block title %}History{% endblock %}
{% block lead %}Every decision and who made it, latest first.{% endblock %}

{% macro render_lift_form(report) %}
<form method="post" action="/console/reports/{{ report.id }}/lift">
  {{ parts.render_csrf_field(visit.csrf_token) }}
  <button type="button" popovertarget="confirm-{{ report.id }}">Lift suspension</button>
  <div id="confirm-{{ report.id }}" class="card" popover role="dialog" aria-label="Lift this suspension?">
    <h2>Lift this suspension?</h2>
    <p><strong>{{ report.reported.auth_subject }}</strong> can join missions again, unless another report suspends them. This can’t be undone.</p>
    <div class="actions">
      <button type="button" popovertarget="confirm-{{ report.id }}" popovertargetaction="hide">Cancel</button>
      <button class="primary">Yes, lift it</button>
    </div>
  </div>
</form>
{% endmacro %}

{% block content %}
{% if history.reports %}
{% call parts.render_table(["Reason", "Subject", "Note", "Decision"]) %}
{% for report in history.reports %}
{% set is_partner_report = report.output_text is not defined %}
{% set is_lifted = is_partner_report and report.lifted_at %}
<tr>
  {{ parts.render_reason_cell(report, report.decided_at) }}
  {% if is_partner_report %}
  <td data-label="Reported user"><strong>{{ parts.render_user(report.reported) }}</strong></td>
  {% else %}
  <td data-label="AI output"><p class="transcript">{{ report.output_text }}</p></td>
  {% endif %}
  <td>{{ parts.render_note(report) }}</td>
  <td data-label="Decision">
    <span class="pill {{ parts.DECISION_TONES.get(report.decision, 'error') if not is_lifted }}">
      {{ parts.DECISIONS[report.decision] }}{{ ", then lifted" if is_lifted }}
    </span>
    <p class="detail">Decided by {{ report.moderator.email }}</p>
    {% if is_lifted %}
    <p class="detail">Lifted by {{ report.lifted_by.email }}</p>
    {{ parts.render_time(report.lifted_at) }}
    {% endif %}
    {% if is_partner_report and report.get_suspension_end(visit.now) %}{{ render_lift_form(report) }}{% endif %}
  </td>
</tr>
{% endfor %}
{% endcall %}
{% else %}
{{ parts.render_empty_state("No decisions yet", "Reports move here when a moderator decides them.") }}
{% endif %}
{% if history.next_before %}
<p class="footnote"><a href="/console/history?before={{ history.next_before.isoformat() | urlencode }}">Older decisions</a></p>
{% endif %}
{% endblock %}
