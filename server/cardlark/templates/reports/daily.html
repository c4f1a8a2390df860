{#- Gmail clips a message at about 100 KB, so the repeated rows use short classes, not inline styles. -#}
{%- set marks = {
  "correct": "✓", "incorrect": "✕", "no_response": "–",
  "reinforcementEvent": "+", "abcEvent": "!", "session": "›",
  "promotion": "↑", "mastery": "★", "demotion": "↓",
} -%}

{%- macro render_total(value, label) -%}
<td class="total"><b>{{ value }}</b><br><small>{{ label }}</small></td>
{%- endmacro -%}

{%- macro render_score(count, results, percent) -%}
<td class="score">{{ count }} of {{ results.scored_count }}{% if percent is not none %} <small>{{ percent }}%</small>{% endif %}</td>
{%- endmacro -%}

{%- macro render_results(results, class_name) -%}
<tr class="{{ class_name }}"><th scope="row">{{ results.label }}</th>
{{- render_score(results.correct_count, results, results.correct_percent) }}
{{- render_score(results.independent_count, results, results.independent_percent) }}</tr>
{%- endmacro -%}

{%- macro render_lines(lines) -%}
<table role="presentation" class="rows">
{%- for line in lines %}
<tr class="{{ line.mark }}"><td class="time">{{ line.time }}{% if shows_utc_offsets %}<br>{{ line.utc_offset }}{% endif %}</td><td class="mark"><b>{{ marks[line.mark] }}</b></td><td>{{ line.title }}<br><small>{{ line.detail }}</small></td></tr>
{%- endfor %}
</table>
{%- endmacro -%}

<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ title }}</title>
<style>
{% include "reports/daily.css" %}
</style>
</head>
<body>
<div class="page"><div class="column">
<div class="header">
  <h1>{{ title }}</h1>
  <p>{{ long_date }}</p>
</div>

<div class="tile">
<table role="presentation"><tr>
  {{ render_total("{:,}".format(totals.total_count), ("Trial" if totals.total_count == 1 else "Trials") ~ " in " ~ format_count(session_count, "session")) }}
  {{ render_total("–" if totals.independent_percent is none else totals.independent_percent ~ "%", "Independent") }}
  {{ render_total("{:,}".format(reinforcer_count), "Reinforcer" if reinforcer_count == 1 else "Reinforcers") }}
  {{ render_total("{:,}".format(behavior_count), "Behavior event" if behavior_count == 1 else "Behavior events") }}
</tr></table>
</div>

{% if skills -%}
<div class="tile">
<h2>Results by skill</h2>
<table class="rows">
<tr class="labels"><th scope="col">Skill and card</th><th scope="col" class="score">Correct</th><th scope="col" class="score">Independent</th></tr>
{%- for skill, cards in skills %}
{{ render_results(skill, "skill") }}
{%- for card in cards %}
{{ render_results(card, "card") }}
{%- endfor %}
{%- endfor %}
</table>
<p><small>Correct includes prompted trials. Correction trials are not scored.</small></p>
</div>
{%- endif %}

{% if status_lines -%}
<div class="tile">
<h2>Status changes</h2>
{{ render_lines(status_lines) }}
</div>
{%- endif %}

{% if note_lines -%}
<div class="tile">
<h2>Notes</h2>
{%- for line in note_lines %}
<p><small>{{ line.title }} at {{ line.time }}</small>
{%- for note_line in line.notes.splitlines() %}<br>{{ note_line }}{% endfor %}</p>
{%- endfor %}
</div>
{%- endif %}

<div class="tile">
<h2>Every event</h2>
{% if lines %}{{ render_lines(lines) }}{% else %}<p>Nothing was recorded on this day.</p>{% endif %}
</div>

<p class="footer"><small>Times are as recorded on the instructor’s device.<br>
You receive this because {{ child_name }}’s instructor added your address in Cardlark.</small></p>
</div></div>
</body>
</html>
