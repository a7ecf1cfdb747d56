{% extends "tab.html" %}
{% import "parts.html" as parts %}
{% set tab_path = "/console/history" %}

{% block title %}History{% endblock %}
{% block lead %}Every decision and who made it, latest first.{% endblock %}

{% block content %}
{% for report in history.reports %}
{% set is_partner_report = report.output_text is not defined %}
<article class="card">
  <div class="row">{{ parts.render_reason(report) }} {{ parts.render_time(report.decided_at) }}</div>
  <h2>{{ parts.DECISIONS[report.decision] }}{{ ", then lifted" if is_partner_report and report.lifted_at }}</h2>
  {% if not is_partner_report %}<p class="transcript">{{ report.output_text }}</p>{% endif %}
  {{ parts.render_note(report) }}
  <dl>
    {% if is_partner_report %}
    <div><dt>Reported user</dt><dd>{{ parts.render_user(report.reported) }}</dd></div>
    {% endif %}
    <div><dt>Decided by</dt><dd>{{ report.moderator.email }}</dd></div>
    {% if is_partner_report and report.lifted_at %}
    <div><dt>Lifted by</dt><dd>{{ report.lifted_by.email }} {{ parts.render_time(report.lifted_at) }}</dd></div>
    {% endif %}
  </dl>
  {% if is_partner_report and report.get_suspension_end(visit.now) %}
  <form class="actions" method="post" action="/console/reports/{{ report.id }}/lift">
    {{ parts.render_csrf_field(visit.csrf_token) }}
    <button type="button" popovertarget="confirm-{{ report.id }}">Lift suspension</button>
    <div id="confirm-{{ report.id }}" class="card" popover role="dialog" aria-label="Lift this suspension?">
      <h2>Lift this suspension?</h2>
      <p>{{ report.reported.auth_subject }} can join missions again, unless another report suspends them. This can’t be undone.</p>
      <div class="actions">
        <button type="button" popovertarget="confirm-{{ report.id }}" popovertargetaction="hide">Cancel</button>
        <button class="primary">Yes, lift it</button>
      </div>
    </div>
  </form>
  {% endif %}
</article>
{% else %}
{{ parts.render_empty_state("No decisions yet", "Reports move here when a moderator decides them.") }}
{% endfor %}
{% if history.next_before %}
<p class="footnote"><a href="/console/history?before={{ history.next_before.isoformat() | urlencode }}">Older decisions</a></p>
{% endif %}
{% endblock %}
