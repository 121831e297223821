{% extends "staff/document.html" %}

{% block title %}エラー{% endblock %}

{% block body %}
<main class="dialog card stack">
  <img src="/staff/assets/logo.svg" alt="Tonaseki" width="56" height="56">
  <h1>処理できませんでした</h1>
  <p>{{ status.format_label() }}</p>
  <a class="button inverse" href="/staff/reports">通報の一覧へ</a>
</main>
{% endblock %}
