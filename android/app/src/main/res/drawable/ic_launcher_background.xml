<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="270" android:startColor="#0B0A16" android:centerColor="#180C0B" android:endColor="#431900" />
</shape>
