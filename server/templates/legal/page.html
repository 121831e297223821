<!doctype html>
<html lang="{% if language == Language::Ja %}ja{% else %}en{% endif %}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ document.title }} | Tonaseki</title>
<style>
  :root { color-scheme: light dark; }
  body { margin: 0; font: 15px/1.8 system-ui, sans-serif; background: light-dark(#f3f4f6, #141619); color: light-dark(#15171b, #f7f8fa); }
  header, main, footer { max-width: 680px; margin: 0 auto; padding: 20px; }
  header { display: flex; justify-content: space-between; align-items: center; }
  header strong { padding: 6px 16px; border-radius: 999px; background: #c3e35f; color: #15171b; }
  h1 { margin: 0 0 16px; font-size: 28px; line-height: 1.4; }
  h2 { margin: 0; font-size: 16px; }
  p { margin: 8px 0 0; overflow-wrap: anywhere; }
  section { margin-bottom: 12px; padding: 20px; border: 1px solid light-dark(#e2e3e8, #33373e); border-radius: 24px; background: light-dark(#fff, #212429); }
  a { color: light-dark(#4a6a00, #cdea75); font-weight: 600; }
</style>
</head>
<body>
<header>
  <strong>Tonaseki</strong>
  {% if language == Language::Ja %}<a href="?language=en" lang="en">English</a>{% else %}<a href="?language=ja" lang="ja">日本語</a>{% endif %}
</header>
<main>
  <h1>{{ document.title }}</h1>
  {%- for section in document.sections %}
  <section>
    <h2>{{ section.heading }}</h2>
    {%- for paragraph in section.paragraphs %}
    <p>{{ paragraph }}</p>
    {%- endfor %}
  </section>
  {%- endfor %}
</main>
<footer>{{ settings.operator_name }} · <a href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a></footer>
</body>
</html>
