{% extends "staff/document.html" %}

{% block body %}
<header class="site-header">
  <a class="brand" href="/staff/reports"><img src="/staff/assets/logo.svg" alt="" width="40" height="40">Tonaseki</a>
  <nav class="tabs" aria-label="メニュー">
    <a href="/staff/reports" {% block reports_tab %}{% endblock %}>通報
      {%- if layout.open_target_count > 0 %} <span class="count">{{ layout.open_target_count }}</span>{% endif -%}
    </a>
    <a href="/staff/users" {% block users_tab %}{% endblock %}>ユーザー</a>
    <a href="/staff/fixtures" {% block fixtures_tab %}{% endblock %}>試合日程</a>
    <a href="/staff/actions" {% block actions_tab %}{% endblock %}>操作履歴</a>
  </nav>
  <form class="row" method="post" action="/staff/logout">
    <span class="muted">{{ layout.staff_name }}</span>
    <button class="button">ログアウト</button>
  </form>
</header>
<main class="content stack">
  {% if let Some(outcome) = layout.outcome %}
  <p class="banner {% if outcome.is_refusal() %}warning{% else %}accent{% endif %}" role="status">
    {{ outcome.format_label() }}
    <a href="/staff/actions">操作履歴を見る</a>
  </p>
  {% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
