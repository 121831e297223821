{# Renders `entries`. `undo_query` is the query string of the audit log page to return to. #}
<ul class="card list">
  {% for entry in entries %}
  <li class="row">
    <div class="grow">
      <p><strong>{{ entry.action.format_label() }}</strong></p>
      <p class="muted">
        {{ entry.created_at.format_label() }}・{{ entry.staff_name }}
        {%- if let Some(user_id) = entry.user_id %}・対象 {{ macros::link_user(user_id, entry.user_nickname) }}{% endif %}
      </p>
    </div>
    {% if let (Some(name), Some(undone_at)) = (entry.undone_by_name.as_ref(), entry.undone_at.as_ref()) %}
    <span class="tag neutral">取り消し済み {{ undone_at.format_label() }}・{{ name }}</span>
    {% else %}
    <form method="post" action="/staff/actions/{{ entry.id }}/undo{{ undo_query }}">
      <button class="button">取り消す</button>
    </form>
    {% endif %}
  </li>
  {% else %}
  <li class="empty">操作の記録はまだありません。</li>
  {% endfor %}
</ul>
