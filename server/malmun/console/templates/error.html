{% extends "base.html" %}

{% block title %}That didn’t work{% endblock %}

{% block body %}
<main class="centred">
  <img src="/console/static/icon.png" alt="" width="72" height="72">
  <h1>{{ self.title() }}</h1>
  <p class="lead">
    {% if problem == "csrf" %}The form expired, so nothing was changed.
    {% elif problem == "notFound" %}That report no longer exists.
    {% else %}The request wasn’t valid, so nothing was changed.
    {% endif %}
  </p>
  <p><a href="/console">Back to the reports</a></p>
</main>
{% endblock %}
