<!-- notifee loads the icon by name, so resource shrinking cannot see that it is used. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
