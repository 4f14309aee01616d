{# Mail clients drop style sheets and most layout rules, hence the tables and inline styles. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; background: #F6F3EE">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F6F3EE">
    <tr>
      <td align="center" style="padding: 24px 12px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
               style="max-width: 520px; color: #1B1A19; font: 16px/1.55 Roboto, Helvetica, Arial, sans-serif; word-break: break-word">
          <tr>
            <td style="padding: 20px 24px; border-bottom: 3px solid #62D0F5; border-radius: 14px 14px 0 0; background: #0B0B0D; color: #F6F3EE; font: bold 26px Georgia, serif">Sheaf</td>
          </tr>
          <tr>
            <td style="padding: 28px 24px; border-radius: 0 0 14px 14px; background: #FFFFFF">
              <h1 style="margin: 0 0 20px; font: bold 24px/1.25 Georgia, serif">{{ subject }}</h1>
              <p style="margin: 0 0 12px">{{ translate("mail:greeting", name=member.display_name) }}</p>
              <p style="margin: 0 0 24px">{{ body }}</p>
              {% if link %}
              <a href="{{ link.url }}"
                 style="display: block; padding: 14px; border-radius: 10px; background: #B12020; color: #FFFFFF; font-size: 17px; font-weight: bold; text-align: center; text-decoration: none">{{ link_label }}</a>
              <p style="margin: 24px 0 12px">{{ translate("mail:codeHint") }}</p>
              <p style="margin: 0 0 24px; padding: 14px 4px; border-radius: 10px; background: #DDF0F8; color: #08628A; font: bold 20px Menlo, Consolas, monospace; text-align: center">{{ link.token }}</p>
              {% endif %}
              <p style="margin: 0; color: #625F5B; font-size: 14px">{{ note }}</p>
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 24px; color: #625F5B; font-size: 13px; text-align: center">{{ translate("mail:footer", congregation=member.congregation.name) }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
