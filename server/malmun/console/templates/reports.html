{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console" %}

{% block title %}Partner reports{% endblock %}
{% block lead %}Possible minors come first, then the longest waiting. Calls are not recorded.{% endblock %}

{% block content %}
{% for entry in entries %}
{% set report = entry.report %}
{% set user = report.reported %}
<article class="card {{ 'urgent' if report.reason == 'minor' }}" aria-labelledby="user-{{ report.id }}">
  <div class="row">{{ parts.render_reason(report) }} {{ parts.render_time(report.created_at) }}</div>
  <div>
    <p class="overline">Reported user</p>
    <h2 id="user-{{ report.id }}">{{ parts.render_user(user) }}</h2>
    {% if user %}
    <p class="detail">Birth year {{ user.birth_year }} · joined {{ user.created_at | format_time }}</p>
    {% if user.suspended_until == PERMANENT_SUSPENSION_END %}
    <p class="detail alert">Suspended permanently</p>
    {% elif user.is_suspended(visit.now) %}
    <p class="detail alert">Suspended until {{ user.suspended_until | format_time }}</p>
    {% endif %}
    {% endif %}
  </div>
  {{ parts.render_note(report) }}
  <dl>
    <div><dt>Reporter</dt><dd>{{ parts.render_user(report.reporter) }}</dd></div>
    <div><dt>Mission</dt><dd>{{ report.mission_title }}</dd></div>
    <div><dt>Earlier reports</dt><dd>{{ entry.earlier_reports | length or "None" }}</dd></div>
  </dl>
  {% if entry.earlier_reports %}
  <details>
    <summary>Show earlier reports</summary>
    <ul class="earlier">
      {% for earlier in entry.earlier_reports %}
      <li>
        <div class="row">
          <strong>{{ parts.REASONS[earlier.reason] }} · {{ parts.DECISIONS.get(earlier.decision, "Open") }}{{ ", then lifted" if earlier.lifted_at }}</strong>
          {{ parts.render_time(earlier.created_at) }}
        </div>
        {{ parts.render_note(earlier) }}
      </li>
      {% endfor %}
    </ul>
  </details>
  {% endif %}
  <form class="actions" method="post" action="/console/reports/{{ report.id }}">
    {{ parts.render_csrf_field(visit.csrf_token) }}
    <button name="decision" value="dismiss">Dismiss</button>
    {% if user %}
    <button class="danger" name="decision" value="suspend1Day">Suspend 1 day</button>
    <button class="danger" name="decision" value="suspend7Days">Suspend 7 days</button>
    <button class="danger" type="button" popovertarget="confirm-{{ report.id }}">Suspend permanently</button>
    <div id="confirm-{{ report.id }}" class="card" popover role="dialog" aria-label="Suspend permanently?">
      <h2>Suspend permanently?</h2>
      <p>{{ user.auth_subject }} will leave any call now and can never join a mission again.</p>
      <div class="actions">
        <button type="button" popovertarget="confirm-{{ report.id }}" popovertargetaction="hide">Cancel</button>
        <button class="danger filled" name="decision" value="suspendPermanently">Yes, suspend</button>
      </div>
    </div>
    {% endif %}
  </form>
</article>
{% else %}
{{ parts.render_empty_state("No open reports", "Reports from mission calls will appear here.") }}
{% endfor %}
{{ parts.render_remainder(entries | length, counts.report_count) }}
{% endblock %}
