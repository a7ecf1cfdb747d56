{% extends "base.html" %}
{% import "parts.html" as parts %}

{% macro render_link(path, label, count) %}
<a href="{{ path }}" {% if path == tab_path %}aria-current="page"{% endif %}>
  {{ label }}{% if count %} <span class="count">{{ count }}</span>{% endif %}
</a>
{% endmacro %}

{% block body %}
<header>
  <div class="bar">
    <a class="brand" href="/console">
      <img src="/console/static/icon.png" alt="" width="36" height="36">
      Malmun moderation
    </a>
    <form method="post" action="/console/sign-out">
      {{ parts.render_csrf_field(visit.csrf_token) }}
      <span class="account">{{ visit.moderator.email }}</span>
      <button class="text">Sign out</button>
    </form>
  </div>
  <nav aria-label="Sections">
    {{ render_link("/console", "Partners", counts.report_count) }}
    {{ render_link("/console/ai-reports", "AI output", counts.ai_report_count) }}
    {{ render_link("/console/history", "History", 0) }}
  </nav>
</header>
<main>
  <h1>{{ self.title() }}</h1>
  <p class="lead">{% block lead %}{% endblock %}</p>
  {% if outcome == "alreadyDecided" %}
  <p class="notice warning" role="status">That report was already decided. See History.</p>
  {% elif outcome == "alreadyOver" %}
  <p class="notice warning" role="status">That suspension was already over.</p>
  {% elif outcome == "lifted" %}
  <p class="notice" role="status">Suspension lifted. Any suspension from another report still applies.</p>
  {% elif outcome %}
  <p class="notice" role="status">{{ parts.DECISIONS[outcome] }}. The report is now in History.</p>
  {% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
