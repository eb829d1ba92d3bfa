<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.54" android:scaleY="0.54" android:translateX="27" android:translateY="27">
    <path android:fillType="evenOdd" android:pathData="@string/logo_moon_path">
      <aapt:attr name="android:fillColor">
        <gradient android:type="linear" android:startX="20" android:startY="10" android:endX="70" android:endY="95">
          <item android:offset="0" android:color="#FFB347" />
          <item android:offset="0.55" android:color="#FF6A00" />
          <item android:offset="1" android:color="#F04A00" />
        </gradient>
      </aapt:attr>
    </path>
    <path
      android:fillColor="#FFFFFF"
      android:pathData="@string/logo_play_path"
      android:strokeColor="#FFFFFF"
      android:strokeLineJoin="round"
      android:strokeWidth="6" />
  </group>
</vector>
