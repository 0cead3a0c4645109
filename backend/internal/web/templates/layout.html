{{define "start" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Evenkeel</title>
  <link rel="stylesheet" href="/assets/page.css">
</head>
<body>
<main>
  <p class="brand">
    <svg viewBox="0 0 32 32" width="32" height="32" aria-hidden="true">
      <rect width="32" height="32" rx="9"/>
      <path d="M17 6l7 13h-7zM15 10v9H9zM7 21h18l-3 4H10z"/>
    </svg>
    Evenkeel
  </p>
{{- end}}

{{define "waves" -}}
<svg class="waves" viewBox="0 0 350 90" preserveAspectRatio="none" aria-hidden="true">
  <path d="M0 22C60 0 110 40 175 22S290 2 350 20V90H0z"/>
  <path d="M0 44C50 62 120 26 185 42S300 60 350 40V90H0z"/>
  <path d="M0 68C70 50 120 82 190 68S300 52 350 66V90H0z"/>
</svg>
{{- end}}

{{define "end" -}}
  <footer>Evenkeel is a planner, not therapy or a crisis service. If someone is in danger, call your local emergency number.</footer>
</main>
</body>
</html>
{{- end}}
