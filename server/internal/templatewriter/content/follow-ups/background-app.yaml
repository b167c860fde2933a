ages: older
title: "{hero} at Four Percent"
before_skill:
  - length: short
    scene: { pose: sit, mood: sleepy }
    simple: |
      {premise}
      {hero} felt like an old phone.
      Something was draining {them}.
      + By noon, {they} had four percent.
    rich: |
      {premise}
      {hero} tried not to think about it, and felt oddly worn out.
      It was like being an old phone that is drained by noon.
      {they} had not even been doing anything.
      + People spoke to {them}, and the words took a second or two to load.
      If {they} had come with a battery sign, it would have said four percent.
  - length: medium
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      {hero} shut down all the extras.
      [interest] {they} dropped jokes, friends and even {interest}.
      [else] {they} dropped jokes, friends and music.
      It did not save a thing.
      + The days just got dim.
    rich: |
      To save power, {hero} started to switch things off.
      Jokes went first, and then any answer longer than one word.
      + {they} took the shortest way to everything and looked at the floor.
      [interest] {they} even gave up on {interest}, which had never felt like work before.
      [else] {they} even gave up on music, which had never felt like work before.
      The days got dimmer, but the charge ran down just as fast.
      + It did not cross {their} mind that those things might have been the charger.
  - length: long
    scene: { room: bedroom, pose: think, mood: worried }
    simple: |
      Alerts kept popping up in {hero}’s head.
      “{thought},” they all said.
      {they} swiped each one away.
      + Each one came right back.
    rich: |
      Then there were the alerts, which popped up in {hero}’s head at all hours.
      One came while {they} brushed {their} teeth, and one halfway through tying a shoe.
      Every one of them said the same thing: “{thought}.”
      {they} would swipe it away, and get about a minute of peace.
      + Then it would slide back down from the top, with the same little ding.
      + There did not seem to be a button anywhere for “Do not show this again.”
  - length: medium
    scene: { room: kitchen, pose: hold, mood: surprised }
    simple: |
      A cousin showed {hero} her own slow phone.
      A map had been on for days.
      “You can’t see it, but it runs,” said the cousin.
      + That stuck in {hero}’s mind.
    rich: |
      That weekend, {hero}’s cousin was grumbling that a real phone was hot and slow.
      The cousin dug through the settings and found a map that had been on for nine days.
      + It had been working away in a pocket the whole time, day and night.
      “It’s still trying to get me to the bowling alley,” said the cousin.
      “Just because it’s off the screen doesn’t mean it stopped.”
      + {hero} laughed, and then thought about that for longer than {they} meant to.
  - length: short
    scene: { pose: stand, mood: frustrated }
    simple: |
      {hero} tried to act fully charged.
      That used up the rest.
      “You look worn out,” said {adult.with_role}.
      + {hero} had no words left.
    rich: |
      {hero} decided to turn the brightness all the way up and act fine.
      {they} smiled at everyone and said “Great!” to things that were not questions.
      That lasted for about twenty minutes, and it used up the last four percent.
      Then the {feeling} filled the whole screen, and {they} just stopped.
      + {they} could not have said what day it was, or what {they} had been about to do.
      “You look worn out, and I’ve got time,” said {adult.with_role}.
after_skill:
  - length: short
    scene: { pose: think, mood: determined }
    simple: |
      Then {hero} found the drain.
      “It’s about {trouble},” {they} told {adult}.
      “I need to {step}.”
      + Hiding it had not shut it off.
    rich: |
      With a little power back, {hero} checked where it had all been going.
      School had used some, and being polite had used a bit more.
      The rest had gone to thoughts about {trouble}, running in the back.
      + Those thoughts could never finish, because {hero} kept swiping them out of sight.
      “I found what’s draining me,” {they} told {adult}, and {they} said what it was.
      “I think I have to open it and {step}.”
  - length: medium
    scene: { pose: sit, mood: calm }
    simple: |
      “I thought I was just lazy,” said {hero}.
      “That would wear out anyone,” said {adult}.
      “Let me take some of the load.”
      + {they} felt a bar come back.
    rich: |
      “I thought there was something wrong with my battery,” said {hero}.
      + {they} had been afraid that {they} might just be turning into a tired person.
      “That’s a big thing to run all day by yourself,” said {adult}.
      “It would wear me out too, so let’s see which parts I can take.”
      It turned out that there were more of those than {hero} had guessed.
      + Some of them had never been meant for a person {their} age in the first place.
  - length: long
    scene: { pose: think, mood: calm }
    simple: |
      “What charges you up?” asked {adult}.
      {hero} made a short list.
      It was all the stuff {they} had dropped.
      + Toast was on it, too.
    rich: |
      “And what charges you back up?” asked {adult}.
      {hero} had to think, and then {they} counted four things on {their} fingers.
      + None of the four was anything that would look good on a poster.
      Three of them were things that {they} had switched off to save power.
      “Well, that was a bad plan,” {they} said.
      + “It’s the one that nearly everyone tries first,” said {adult}.
  - length: short
    scene: { pose: walk, mood: calm }
    simple: |
      {outcome}
      {hero} crept up to thirty percent.
      That was enough for today.
      + {they} even had some left to hum.
    rich: |
      {outcome}
      {hero} did not jump to a hundred, since that is not how charging works.
      The {feeling} was still open, but it was not running so hot.
      {they} guessed that {they} {were} at about thirty percent.
      + It was not a number to brag about, but at least it was not red.
      That evening someone told a bad joke, and {they} had enough left to groan.
  - length: long
    scene: { pose: wave, mood: happy }
    simple: |
      “What percent?” asked {adult} the next week.
      “Sixty,” said {hero}.
      {they} had not checked all morning.
      + That felt like a good sign.
    rich: |
      After that, {adult} would sometimes ask in passing, “What percent?”
      It was a lot easier to answer than “How are you?”
      + No one had to find the right words, or make the right face.
      One day it was seventy, and one day it was twelve, and that day they talked.
      The next Friday, {hero} had to stop and check.
      + {they} had gone the whole morning without looking at the battery once.
report:
  summaries:
    - "In today’s made-up story, thoughts of {trouble} drained {hero} like an app left running on a phone. Acting fine used up the rest, so {hero} named the problem to a trusted adult and took one step."
    - "We read a made-up story about {trouble}, in which {hero} was worn out from keeping the {feeling} out of sight. Some energy came back once {hero} opened it up with an adult."
  questions:
    - "Why did acting fine use up so much of {hero}’s battery?"
    - "What percent are you at today? What charges you back up?"
