<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app calls no host. Only debug builds need this, to reach Metro. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

</manifest>
