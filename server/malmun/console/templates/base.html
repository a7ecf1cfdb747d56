<!doctype html>
<html lang="{% block language %}en{% endblock %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {% block site_name %}Malmun moderation{% endblock %}</title>
    <link rel="icon" href="/console/static/icon.png">
    <link rel="stylesheet" href="/console/static/theme.css">
    <link rel="stylesheet" href="/console/static/console.css">
    {% block head %}
    <link rel="stylesheet" href="/console/static/table.css">
    <meta name="robots" content="noindex">
    {% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
