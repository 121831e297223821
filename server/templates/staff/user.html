{% extends "staff/layout.html" %}
{% import "staff/macros.html" as macros %}

{% block title %}ユーザーの詳細{% endblock %}
{% block users_tab %}aria-current="page"{% endblock %}

{% block content %}
<section class="card case">
  <div class="stack">
    <div class="row">
      {% if let Some(url) = user.thumbnail_url %}<img class="avatar" src="{{ url }}" alt="">{% endif %}
      <h1><bdi>{{ user.nickname.as_deref().unwrap_or("（プロフィールなし）") }}</bdi></h1>
      {{ macros::render_tag(user.status) }}
    </div>
    <dl class="facts">
      <dt>ユーザーID</dt><dd>{{ user.id }}</dd>
      {% if let Some(email) = user.email %}<dt>メールアドレス</dt><dd>{{ email }}</dd>{% endif %}
      <dt>登録</dt><dd>{{ user.created_at.format_label() }}</dd>
      {% if let Some(last_login_at) = user.last_login_at %}<dt>最終ログイン</dt><dd>{{ last_login_at.format_label() }}</dd>{% endif %}
      {% if let Some(birth_year) = user.birth_year %}<dt>生まれた年</dt><dd>{{ birth_year }}年</dd>{% endif %}
      {% if let Some(club_id) = user.club_id %}<dt>推し球団</dt><dd>{{ self::get_club_name(**club_id) }}</dd>{% endif %}
      {% if let Some(bio) = user.bio %}<dt>自己紹介</dt><dd class="user-text">{% if bio.is_empty() %}<span class="muted">未入力</span>{% else %}{{ bio }}{% endif %}</dd>{% endif %}
    </dl>
  </div>
  <div class="case-sidebar actions stack-small">
    {% match user.status %}
    {% when UserStatus::Active %}
    <details>
      <summary class="button danger">ユーザーを利用停止</summary>
      <form class="confirmation stack-small" method="post" action="/staff/users/{{ user.id }}/suspend">
        {{ macros::render_reason_select(&ReportReason::Other) }}
        <button class="button danger">利用停止を確定</button>
      </form>
    </details>
    {% when UserStatus::Suspended %}
    <p class="caption">本人に表示している理由</p>
    <p>{{ user.suspension_reason.as_deref().unwrap_or_default() }}</p>
    <form method="post" action="/staff/users/{{ user.id }}/reinstate">
      <button class="button inverse">利用停止を解除</button>
    </form>
    {% when UserStatus::Deleted %}
    <p class="muted">退会済みのため、操作はできません。</p>
    {% endmatch %}
    {% if let Some(delete_at) = user.delete_at %}
    <p class="banner warning">{{ delete_at.format_label() }} にアカウントを削除します。</p>
    {% else if user.status != UserStatus::Deleted %}
    <details>
      <summary class="button">削除の依頼を受け付ける</summary>
      <form class="confirmation stack-small" method="post" action="/staff/users/{{ user.id }}/deletion">
        <p>登録のメールアドレスに返信して、本人の依頼であることを確かめてください。72時間後に削除され、そのあとは元に戻せません。</p>
        <button class="button danger">削除を予約</button>
      </form>
    </details>
    {% endif %}
  </div>
</section>

<h2>このユーザーへの最近の操作</h2>
{% let entries = &audit_entries %}
{% let undo_query = "" %}
{% include "staff/audit_entries.html" %}

<h2 id="reports">このユーザーへの通報</h2>
{% for report in page.items %}
<article class="card stack">
  <div class="row">
    <h3>{{ report.target_type.format_label() }}への通報</h3>
    <span class="tag neutral">{{ report.state.format_label() }}</span>
  </div>
  {% include "staff/snapshot.html" %}
  {{ macros::render_report(report) }}
</article>
{% else %}
<p class="card empty">通報はありません。</p>
{% endfor %}
{% include "staff/pagination.html" %}
{% endblock %}
