{{template "start"}}
<header class="hero closed">
  {{template "waves"}}
  {{if eq .Status 404}}
  <h1>This link is not active</h1>
  <p>There is nothing you need to do. If you expected something here, check that the whole link was copied.</p>
  {{else if eq .Status 429}}
  <h1>This page needs a short pause</h1>
  <p>Nothing has changed. Try again in a minute.</p>
  {{else if ge .Status 500}}
  <h1>This page is not available right now</h1>
  <p>Nothing has changed. Try again in a few minutes.</p>
  {{else}}
  <h1>That was not saved</h1>
  <p>Nothing has changed. Go back to see the choices that are open to you.</p>
  {{end}}
</header>
{{if ne .Status 404}}<a class="button primary" href="/invites/{{.Token}}">Back to the invite</a>{{end}}
{{template "end"}}
