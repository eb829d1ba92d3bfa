<resources>
  <string name="app_name">Nightreel</string>
</resources>