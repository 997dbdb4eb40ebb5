<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="APP_SCHEME://capture{?text,detail}" />
      <parameter android:name="thing.name" android:key="text" />
      <parameter android:name="thing.description" android:key="detail" />
    </intent>
  </capability>
</shortcuts>
