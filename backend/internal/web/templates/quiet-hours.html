{{define "quietHours" -}}
{{$hours := .EffectiveQuietHours}}
<section class="card">
  <h2>Quiet hours</h2>
  <p class="secondary">
    {{if .HasQuietHours}}Nothing is sent from {{$hours.QuietStart}} to {{$hours.QuietEnd}} ({{$hours.Timezone}}).
    {{else}}You have none, so a message can arrive at any time.{{end}}
  </p>
  <details>
    <summary>Change quiet hours</summary>
    <form class="stack" method="post" action="/invites/{{.Token}}/quiet-hours">
      <div class="times">
        <label>From <input type="time" name="quietStart" value="{{or $hours.QuietStart "22:00"}}" required></label>
        <label>To <input type="time" name="quietEnd" value="{{or $hours.QuietEnd "07:00"}}" required></label>
      </div>
      <label>Time zone
        <select name="timezone">
          {{range .ListTimeZones}}<option{{if eq . $hours.Timezone}} selected{{end}}>{{.}}</option>{{end}}
        </select>
      </label>
      <p class="secondary">For no quiet hours, use the same time twice.</p>
      <button class="button primary">Save quiet hours</button>
    </form>
  </details>
</section>
{{- end}}
