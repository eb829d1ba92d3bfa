<resources>
  <string name="logo_moon_path" translatable="false">M47.32,8.09A42,42 0 1,0 91.40,57.07A33,33 0 1,1 47.32,8.09ZM45.49,76.24a8.2,8.2 0 1,0 16.4,0a8.2,8.2 0 1,0 -16.4,0ZM22.11,67.73a8.2,8.2 0 1,0 16.4,0a8.2,8.2 0 1,0 -16.4,0ZM16.09,43.59a8.2,8.2 0 1,0 16.4,0a8.2,8.2 0 1,0 -16.4,0Z</string>
  <string name="logo_play_path" translatable="false">M60,23L80,35L60,47Z</string>
</resources>
