{% macro draw_logo(class_name) -%}
<svg class="{{ class_name }}" viewBox="0 0 {{ brand.LOGO_SIZE }} {{ brand.LOGO_SIZE }}" stroke-width="{{ brand.LOGO_STROKE_WIDTH }}" aria-hidden="true">
  <polyline points="{{ brand.LOGO_POINTS | map('join', ',') | join(' ') }}" />
</svg>
{%- endmacro -%}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="color-scheme" content="light dark">
  <link rel="icon" href="data:,">
  <title>Check a Kaadi receipt</title>
  <style>
    :root {
      --background: {{ brand.BACKGROUND_COLOR }};
      --surface: {{ brand.SURFACE_COLOR }};
      --text: {{ brand.TEXT_COLOR }};
      --secondary: {{ brand.SECONDARY_TEXT_COLOR }};
      --accent: {{ brand.ACCENT_COLOR }};
    }
    {% include "page.css" %}
  </style>
</head>
<body>
  <header>{{ draw_logo("logo") }} Kaadi</header>
  <main>{% block main %}{% endblock %}</main>
  <footer>
    Need help?
    {% if support_phone -%}
    Call <a href="tel:{{ support_phone | replace(' ', '') }}">{{ support_phone }}</a>
    {%- else -%}
    Open Support in the Kaadi app.
    {%- endif %}
  </footer>
</body>
</html>
