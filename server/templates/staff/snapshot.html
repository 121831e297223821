{# Renders `report.snapshot`. #}
<div class="snapshot stack-small">
  {% if let Some(snapshot) = report.snapshot %}
  <p class="caption">通報時の内容</p>
  {% if let Some(nickname) = snapshot.nickname %}<p><strong><bdi>{{ nickname }}</bdi></strong></p>{% endif %}
  {% if !snapshot.text.is_empty() %}<p class="user-text">{{ snapshot.text }}</p>{% endif %}
  {% if let Some(favourite_player) = snapshot.favourite_player %}<p class="user-text"><span class="muted">推し選手：</span>{{ favourite_player }}</p>{% endif %}
  {% if let Some(game) = snapshot.game %}<p class="user-text"><span class="muted">試合：</span>{{ game }}</p>{% endif %}
  {% if let Some(meeting_note) = snapshot.meeting_note %}<p class="user-text"><span class="muted">待ち合わせ：</span>{{ meeting_note }}</p>{% endif %}
  {% if !snapshot.photo_ids.is_empty() %}
  <div class="row">
    {% for photo_id in snapshot.photo_ids %}
    <a href="/staff/photos/{{ photo_id }}"><img class="photo" src="/staff/photos/{{ photo_id }}" alt="通報された写真 {{ loop.index }}" loading="lazy"></a>
    {% endfor %}
  </div>
  {% endif %}
  {% if !snapshot.messages.is_empty() %}
  <details {% if snapshot.text.is_empty() %}open{% endif %}>
    <summary class="disclosure">通報者とのメッセージ（{{ snapshot.messages.len() }}件）</summary>
    <ol class="messages stack-small">
      {% for message in snapshot.messages %}
      <li class="message {% if !message.is_from_author %}from-reporter{% endif %}">
        <p class="caption">{% if message.is_from_author %}通報された人{% else %}通報者{% endif %}・{{ message.created_at.format_label() }}</p>
        <p class="user-text">{{ message.body }}</p>
      </li>
      {% endfor %}
    </ol>
  </details>
  {% endif %}
  {% else %}
  <p class="muted">対応から90日が過ぎたため、通報時の内容は削除されました。</p>
  {% endif %}
</div>
