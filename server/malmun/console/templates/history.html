{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/history" %}

{% block title %}History{% endblock %}
{% block lead %}Every decision and who made it, latest first.{% endblock %}

{% macro render_lift_form(collection, id, user) %}
<form method="post" action="/console/{{ collection }}/{{ id }}/lift">
  {{ parts.render_csrf_field(visit.csrf_token) }}
  <button type="button" popovertarget="confirm-{{ id }}">Lift suspension</button>
  <div id="confirm-{{ id }}" class="card" popover role="dialog" aria-label="Lift this suspension?">
    <h2>Lift this suspension?</h2>
    <p><strong>{{ user.auth_subject }}</strong> can join missions again, unless another report suspends them. This can’t be undone.</p>
    <div class="actions">
      <button type="button" popovertarget="confirm-{{ id }}" popovertargetaction="hide">Cancel</button>
      <button class="primary">Yes, lift it</button>
    </div>
  </div>
</form>
{% endmacro %}

{% macro render_lift_details(record) %}
<p class="detail">Lifted by {{ record.lifted_by.email }}</p>
{{ parts.render_time(record.lifted_at) }}
{% endmacro %}

{% macro render_report_row(report) %}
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
    {% if is_lifted %}{{ render_lift_details(report) }}{% endif %}
    {% if is_partner_report and report.get_suspension_end(visit.now) %}
    {{ render_lift_form("reports", report.id, report.reported) }}
    {% endif %}
  </td>
</tr>
{% endmacro %}

{% macro render_inherited_row(suspension) %}
<tr>
  <td>
    <div class="row">
      <span class="pill">Registered again</span>
      {{ parts.render_time(suspension.created_at) }}
    </div>
  </td>
  <td data-label="User"><strong>{{ parts.render_user(suspension.user) }}</strong></td>
  <td><p class="detail">A deleted account with this email was still suspended.</p></td>
  <td data-label="Decision">
    <span class="pill {{ 'error' if not suspension.lifted_at }}">
      {{ parts.render_suspension(suspension.expires_at) }}{{ ", then lifted" if suspension.lifted_at }}
    </span>
    {% if suspension.lifted_at %}{{ render_lift_details(suspension) }}{% endif %}
    {% if suspension.is_active(visit.now) %}
    {{ render_lift_form("inherited-suspensions", suspension.user_id, suspension.user) }}
    {% endif %}
  </td>
</tr>
{% endmacro %}

{% block content %}
{% if history.entries %}
{% call parts.render_table(["Reason", "Subject", "Note", "Decision"]) %}
{% for entry in history.entries %}
{% set is_report = entry.record.decision is defined %}
{{ render_report_row(entry.record) if is_report else render_inherited_row(entry.record) }}
{% endfor %}
{% endcall %}
{% else %}
{{ parts.render_empty_state("No decisions yet", "Reports move here when a moderator decides them.") }}
{% endif %}
{% if history.next_before %}
<p class="footnote"><a href="/console/history?before={{ history.next_before.isoformat() | urlencode }}">Older decisions</a></p>
{% endif %}
{% endblock %}
