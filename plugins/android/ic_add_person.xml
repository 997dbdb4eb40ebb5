<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M5,7.5 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 z M1.5,20.5 a7.5,7 0 0,1 15,0 z M18,7 h2 v3 h3 v2 h-3 v3 h-2 v-3 h-3 v-2 h3 z" />
</vector>
