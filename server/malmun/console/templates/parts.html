{% set REASONS = {
  "minor": "May be a minor", "harassment": "Harassment", "offTopic": "Off topic", "other": "Other",
  "wrong": "Wrong output", "offensive": "Offensive output",
} %}
{% set REASON_TONES = {"minor": "error", "harassment": "warning", "offensive": "warning"} %}
{% set DECISIONS = {
  "dismiss": "Dismissed", "confirm": "Confirmed", "suspend1Day": "Suspended for 1 day",
  "suspend7Days": "Suspended for 7 days", "suspendPermanently": "Suspended permanently",
} %}
{% set DECISION_TONES = {"dismiss": "", "confirm": "success"} %}

{% macro render_table(headings) %}
<table>
  <thead>
    <tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr>
  </thead>
  <tbody>{{ caller() }}</tbody>
</table>
{% endmacro %}

{% macro render_reason_cell(report, instant) %}
<td>
  <div class="row">
    <span class="pill {{ REASON_TONES.get(report.reason, '') }}">{{ REASONS[report.reason] }}</span>
    {{ render_time(instant) }}
  </div>
</td>
{% endmacro %}

{% macro render_time(instant) %}
<time datetime="{{ instant.isoformat() }}">{{ instant | format_time }}</time>
{% endmacro %}

{% macro render_user(user) %}
{% if user %}{{ user.auth_subject }}{% else %}<em>Deleted account</em>{% endif %}
{% endmacro %}

{% macro render_suspension(end) -%}
Suspended {{ "permanently" if end == PERMANENT_SUSPENSION_END else "until " ~ end | format_time }}
{%- endmacro %}

{% macro render_note(report) %}
{% if report.note %}
<figure>
  <figcaption class="overline">Reporter’s note</figcaption>
  <blockquote>{{ report.note }}</blockquote>
</figure>
{% endif %}
{% endmacro %}

{% macro render_csrf_field(csrf_token) %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro render_empty_state(title, message) %}
<div class="card empty">
  <img src="/console/static/icon.png" alt="" width="64" height="64">
  <h2>{{ title }}</h2>
  <p>{{ message }}</p>
</div>
{% endmacro %}

{% macro render_remainder(shown_count, total_count) %}
{% if total_count > shown_count %}
<p class="footnote">{{ total_count - shown_count }} more will appear as you decide these.</p>
{% endif %}
{% endmacro %}
