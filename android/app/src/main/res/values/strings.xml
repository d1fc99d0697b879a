<resources>
    <string name="app_name">Forkflip</string>
</resources>
