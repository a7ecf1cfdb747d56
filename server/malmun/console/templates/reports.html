{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console" %}

{% block title %}Partner reports{% endblock %}
{% block lead %}Possible minors come first, then the longest waiting. Calls are not recorded.{% endblock %}

{% macro render_reported_user(user) %}
<strong>{{ parts.render_user(user) }}</strong>
{% if user %}
<p class="detail">Birth year {{ user.birth_year }}</p>
<p class="detail">Joined {{ user.created_at | format_time }}</p>
{% if user.is_suspended(visit.now) %}
<span class="pill error">{{ parts.render_suspension(user.suspended_until) }}</span>
{% endif %}
{% endif %}
{% endmacro %}

{% macro render_earlier_reports(reports) %}
{% if reports %}
<details>
  <summary>Earlier reports ({{ reports | length }})</summary>
  <ul class="earlier">
    {% for report in reports %}
    <li>
      <p><strong>{{ parts.REASONS[report.reason] }} · {{ parts.DECISIONS.get(report.decision, "Open") }}{{ ", then lifted" if report.lifted_at }}</strong></p>
      {{ parts.render_time(report.created_at) }}
      {{ parts.render_note(report) }}
    </li>
    {% endfor %}
  </ul>
</details>
{% else %}
<p class="detail">No earlier reports</p>
{% endif %}
{% endmacro %}

{% macro render_decision_form(report) %}
<form class="actions" method="post" action="/console/reports/{{ report.id }}">
  {{ parts.render_csrf_field(visit.csrf_token) }}
  <button name="decision" value="dismiss">Dismiss</button>
  {% if report.reported %}
  <button class="danger" name="decision" value="suspend1Day">Suspend <span>1 day</span></button>
  <button class="danger" name="decision" value="suspend7Days">Suspend <span>7 days</span></button>
  <button class="danger" type="button" popovertarget="confirm-{{ report.id }}">Suspend <span>permanently</span></button>
  <div id="confirm-{{ report.id }}" class="card" popover role="dialog" aria-label="Suspend permanently?">
    <h2>Suspend permanently?</h2>
    <p><strong>{{ report.reported.auth_subject }}</strong> will leave any call now and cannot join a mission unless a moderator lifts the suspension.</p>
    <div class="actions">
      <button type="button" popovertarget="confirm-{{ report.id }}" popovertargetaction="hide">Cancel</button>
      <button class="danger filled" name="decision" value="suspendPermanently">Yes, suspend</button>
    </div>
  </div>
  {% endif %}
</form>
{% endmacro %}

{% block content %}
{% if entries %}
{% call parts.render_table(["Reason", "Reported user", "Reporter", "Decision"]) %}
{% for entry in entries %}
{% set report = entry.report %}
<tr class="{{ 'urgent' if report.reason == 'minor' }}">
  {{ parts.render_reason_cell(report, report.created_at) }}
  <td data-label="Reported user">
    {{ render_reported_user(report.reported) }}
    {{ render_earlier_reports(entry.earlier_reports) }}
  </td>
  <td data-label="Reporter">
    <p>{{ parts.render_user(report.reporter) }}</p>
    <p class="detail">Mission: {{ report.mission_title }}</p>
    {{ parts.render_note(report) }}
  </td>
  <td>{{ render_decision_form(report) }}</td>
</tr>
{% endfor %}
{% endcall %}
{% else %}
{{ parts.render_empty_state("No open reports", "Reports from mission calls will appear here.") }}
{% endif %}
{{ parts.render_remainder(entries | length, counts.report_count) }}
{% endblock %}
