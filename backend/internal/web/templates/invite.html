{{template "start"}}
{{$role := "wellness buddy"}}{{if eq .Role "bodyDouble"}}{{$role = "body double"}}{{end}}

{{if eq .State "pending"}}
<header class="hero">
  {{template "waves"}}
  <h1>{{.MemberName}} invited you to be their {{$role}}</h1>
  <p>
    {{if eq .Role "bodyDouble"}}A body double keeps someone company while they do a task, in person or on a call.
    {{else}}A wellness buddy is someone they can message when they would like support.{{end}}
  </p>
</header>
<section class="card">
  <h2>If you accept</h2>
  <ul>
    <li>You get a message only when they choose to send one.</li>
    <li>You can always answer “Later” or “I&nbsp;can't right now”.</li>
    {{if .CanSetQuietHours}}<li>Nothing is sent during your quiet hours.</li>{{end}}
    <li>You can stop at any time, from this page.</li>
  </ul>
</section>
<form class="stack" method="post" action="/invites/{{.Token}}/response">
  <button class="button primary" name="action" value="accept">Accept</button>
  <button class="button" name="action" value="decline">Decline</button>
</form>

{{else if eq .State "accepted"}}
<header class="hero">
  {{template "waves"}}
  <h1>You are a {{$role}} for {{.MemberName}}</h1>
  {{if not .Requests}}<p>Thank you. There is nothing to do now. Their messages will appear on this page.</p>{{end}}
</header>
{{range .Requests}}
<section class="card">
  <p class="secondary">{{$.FormatLocalTime .At}}</p>
  <blockquote>“{{.Message}}”</blockquote>
  <form class="answers" method="post" action="/invites/{{$.Token}}/requests/{{.ID}}/answer">
    {{range $.ListAnswers .}}
    <button class="button option" name="answer" value="{{.Value}}" aria-pressed="{{.IsSelected}}">{{.Label}}</button>
    {{end}}
  </form>
  {{if .Answer}}<p class="secondary" role="status">{{$.MemberName}} can see your answer. You can change it.</p>{{end}}
</section>
{{end}}
{{if .CanSetQuietHours}}{{template "quietHours" .}}{{end}}
<form class="stack" method="post" action="/invites/{{.Token}}/response">
  <button class="button" name="action" value="stop">Stop these messages</button>
</form>

{{else}}
<header class="hero closed">
  {{template "waves"}}
  <h1>You will not get messages from {{.MemberName}}</h1>
  <p>They cannot invite you again on Evenkeel.{{if .CanAccept}} If you change your mind, you can accept here.{{end}}</p>
</header>
{{if .CanAccept}}
<form class="stack" method="post" action="/invites/{{.Token}}/response">
  <button class="button" name="action" value="accept">Accept the invite</button>
</form>
{{end}}
{{end}}

<a class="button plain" href="evenkeel://invites/{{.Token}}">Open in the Evenkeel app</a>
{{template "end"}}
