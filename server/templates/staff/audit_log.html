{% extends "staff/layout.html" %}
{% import "staff/macros.html" as macros %}

{% block title %}操作履歴{% endblock %}
{% block actions_tab %}aria-current="page"{% endblock %}

{% block content %}
<div>
  <h1>操作履歴</h1>
  <p class="muted">操作を取り消すと、その操作で閉じた通報は未対応に戻ります。送信済みのメールと通知は取り消せません。</p>
</div>
{% let entries = &page.items %}
{% let undo_query = &layout.cursor_query %}
{% include "staff/audit_entries.html" %}
{% include "staff/pagination.html" %}
{% endblock %}
