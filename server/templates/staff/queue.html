{% extends "staff/layout.html" %}
{% import "staff/macros.html" as macros %}

{% block title %}通報{% endblock %}
{% block reports_tab %}aria-current="page"{% endblock %}

{% block content %}
<div>
  <h1>未対応の通報</h1>
  <p class="muted">{{ layout.open_target_count }}件の対象を、重大な理由から、同じ理由では古いものから並べています。</p>
</div>

{% for card in page.items %}
{% let item = card.item %}
<article class="card case">
  <div class="stack">
    <div class="row">
      {{ macros::render_tag(item.reason) }}
      <h2>{{ item.target_type.format_label() }}への通報 {{ item.report_count }}件</h2>
      <span class="muted">{{ item.first_reported_at.format_label() }} から</span>
    </div>
    {% for reports in card.report_groups %}
    {% let report = &reports[0] %}
    {% include "staff/snapshot.html" %}
    {% for report in reports %}{{ macros::render_report(report) }}{% endfor %}
    {% endfor %}
    {% if card.omitted_report_count > 0 %}
    <p><a href="/staff/users/{{ item.author_id }}#reports">ほか{{ card.omitted_report_count }}件の通報を見る</a></p>
    {% endif %}
  </div>

  <div class="case-sidebar stack">
    <div class="stack-small">
      <p class="caption">通報された人</p>
      <p class="row"><strong>{{ macros::link_user(item.author_id, item.author_nickname) }}</strong>{{ macros::render_tag(item.author_status) }}</p>
      <p class="caption">{{ item.author_created_at.format_label() }} に登録</p>
    </div>
    <dl class="statistics">
      <div><dt>通報の累計</dt><dd>{{ item.author_report_count }}</dd></div>
      <div><dt>措置済み</dt><dd>{{ item.author_actioned_count }}</dd></div>
      <div><dt>被ブロック</dt><dd>{{ item.author_blocked_count }}</dd></div>
    </dl>
    <div class="actions stack-small">
      {% if item.author_status != UserStatus::Deleted %}
      <form method="post" action="/staff/reports/{{ item.latest_report_id }}/hide{{ layout.cursor_query }}">
        <button class="button inverse">{% if item.target_type == ReportTargetType::User %}自己紹介と写真{% else %}{{ item.target_type.format_label() }}{% endif %}を非表示</button>
      </form>
      {% endif %}
      {% if item.author_status == UserStatus::Active %}
      <details>
        <summary class="button danger">ユーザーを利用停止</summary>
        <form class="confirmation stack-small" method="post" action="/staff/reports/{{ item.latest_report_id }}/suspend{{ layout.cursor_query }}">
          {{ macros::render_reason_select(item.reason) }}
          <button class="button danger">利用停止を確定</button>
        </form>
      </details>
      {% else %}
      <form method="post" action="/staff/reports/{{ item.latest_report_id }}/suspend{{ layout.cursor_query }}">
        <input type="hidden" name="reason" value="{{ self::format_form_value(item.reason) }}">
        <button class="button">対応済みにする</button>
      </form>
      {% endif %}
      <form method="post" action="/staff/reports/{{ item.latest_report_id }}/dismiss{{ layout.cursor_query }}">
        <button class="button">却下</button>
      </form>
    </div>
  </div>
</article>
{% else %}
<p class="card empty">{% if layout.open_target_count == 0 %}未対応の通報はありません。{% else %}このページの通報はすべて対応済みです。{% endif %}</p>
{% endfor %}
{% include "staff/pagination.html" %}
{% endblock %}
