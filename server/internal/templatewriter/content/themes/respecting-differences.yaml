young:
  titles: ["{hero} and the Green Triangle", "What’s in Your Lunch?", "{hero} Asks Instead"]
  slots: { adult: Mr. Doyle, feeling: embarrassment, trouble: Jun’s lunch, thought: My way is the only right way, step: ask a friendly question }
  recap:
    premise: "{hero} said “Yuck” about Jun’s lunch, and Jun hid it."
    outcome: "{hero} said sorry, and Jun told {them} all about rice balls."
    role: "{their} teacher"
    slots: { trouble: hurting Jun’s feelings }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: apple }
    simple: |
      At lunch, {hero} sat with Jun and {adult}.
      Jun had rice in a dark green wrap.
      {hero} had never seen that.
      + Lunch was meant to be bread!
    rich: |
      {hero} had the same lunch each day, a cheese sandwich with a pickle inside.
      As far as {they} knew, that was what lunch was.
      Today {their} teacher, {adult}, had put {them} next to Jun.
      Jun opened his box and took out a triangle wrapped in something dark green.
      + It looked like shiny paper, and it smelled a little like the beach.
      He looked very happy to see it.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      “Eww, that’s weird!” said {hero}.
      Two more kids said, “Eww.”
      Jun shut his box and did not eat.
      + His smile was gone.
    rich: |
      “Eww, why are you eating paper?” said {hero}.
      It popped out before {they} had even thought about it.
      Two other children leaned over and said “eww” too, without looking first.
      Jun put the triangle back and pressed the lid down on all four corners.
      + He had only had one bite.
      “I’m not hungry,” he said, but {hero} could hear his tummy.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s sandwich was hard to swallow.
      “{thought},” {they} had thought.
      + Now {they} {were} not so sure.
    rich: |
      {hero}’s bite of sandwich did not want to go down.
      {their} cheeks were warm, and {they} did not know where to look.
      “{thought},” {they} had always thought.
      But up and down the table there were noodles, beans, flat bread and soup.
      + Not one other person had a pickle inside of anything.
      + Jun sat with his hands in his lap, looking at his lid.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined }
    simple: |
      “I’m sorry, it’s just new to me,” said {hero}.
      “What is it called?”
      “It’s a rice ball, and my dad made it.”
      + The green part was seaweed.
    rich: |
      {hero} thought that what {they} had really meant was, “What is that?”
      So {they} tried starting over with those words.
      “I’m sorry I said eww, I just never saw one, so what’s it called?”
      “Onigiri,” said Jun, and he lifted the lid a crack.
      “It’s rice and seaweed, and my dad makes the corners with his hands.”
      + {hero} said the word three times, until {they} had it right.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      Jun opened his box and ate it all up.
      {hero} took out {their} own lunch, too.
      + It did not look a bit like Jun’s.
      “Now, what is yours called?” asked Jun.
    rich: |
      “It’s not eww, it’s onigiri,” {hero} told the other two.
      Jun ate the first one behind his hand, and the second one out in the open.
      {hero} still liked sandwiches best, and Jun still liked rice.
      + They both agreed that a corner is the best bite of anything.
      Then Jun leaned over and had a long look inside the sandwich.
      “That is new to me,” he said, very politely.
older:
  titles: ["{hero} and the Partner Who Looked Away", "How Ivo Listens", "{hero} and the Gray Headphones"]
  slots: { adult: Ms. Whitfield, feeling: irritation, trouble: working with Ivo, thought: He’s doing it to be rude, step: ask what works for Ivo }
  recap:
    premise: "{hero}’s partner, Ivo, never looked up, so {hero} had snapped at him."
    outcome: "{hero} said sorry and asked, and learned that Ivo listens best when he looks away."
    role: "{their} teacher"
    slots: { step: ask what works best }
  problem:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      {adult} paired {hero} with Ivo.
      Ivo wore headphones and did not look up.
      He rocked a bit as {hero} spoke.
      + Was he even listening?
    rich: |
      For the history podcast, {adult} paired {hero} with Ivo.
      {hero} had a lot of ideas, and {they} began laying them out.
      Ivo wore gray headphones, looked at the wall and rolled a bit of putty.
      He did not nod or say “mm-hm” even once.
      + It was like pitching a movie to a person waiting for a train.
      Where {hero} came from, you looked at people when they talked.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      “Can you act normal and look at me?” said {hero}.
      Ivo did, and it seemed to hurt.
      Now he could not follow a word.
      + The work ground to a stop.
    rich: |
      “Could you take those off and look at me, like a normal person?” said {hero}.
      Ivo went still, and then he did it, as if he had been asked many times.
      He stared right at {hero} and flinched each time a chair scraped.
      + He looked exactly like someone paying attention.
      “So, which idea do you like?” asked {hero}.
      “I don’t know, I was busy looking at you,” said Ivo.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} felt tense and a bit ashamed.
      “{thought},” {they} thought.
      + But Ivo did not look rude, just tired.
    rich: |
      {hero}’s neck was stiff, and the word “normal” had left a bad taste.
      {they} had gotten just what {they} asked for, and it was worse.
      “{thought},” {they} thought, but it would not quite stick.
      + Rude people did not usually look as if they were holding up a piano.
      Ivo’s hands lay flat on the desk, next to the putty.
      + Twenty minutes had gone by, and their page was blank.
  attempt:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      “That was unfair, so what works for you?” asked {hero}.
      “I hear best when I look away.”
      Then Ivo listed all six of {hero}’s ideas.
      + He had not missed one.
    rich: |
      {hero} noticed that {they} had been chewing {their} own pen flat, to think.
      “I shouldn’t have said that, so how do you work best?” {they} asked.
      “These block the room, not you, and I can look or listen,” said Ivo.
      Ivo put them back on, faced the wall and listed {hero}’s first six ideas in order.
      + He added that the fourth was good and the fifth was not.
      {hero} moved {their} chair around so that they both faced the wall.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      {hero} still liked a sign that {they} had been heard.
      So Ivo tapped the desk.
      + It took some getting used to.
      {hero}’s best joke got three taps.
    rich: |
      {hero} said that {they} got lost without some sign of being heard.
      Ivo thought that was odd, but he agreed to tap the desk now and then.
      The two still got on each other’s nerves, mostly over the theme music.
      + Ivo caught a hum in the recording that no one else could hear.
      On the last day, {hero} tried out a joke about the Romans.
      Ivo kept his eyes on the wall and tapped three times.
report:
  summaries:
    - "We read a story in which a classmate did something differently and {hero} spoke too quickly. {hero} apologized, asked a real question and listened to the answer."
    - "In today’s story, {hero} learned that unfamiliar is not the same as wrong. Neither child had to become like the other for them to get along."
  questions:
    - "What did {hero} find out by asking that {they} could not tell by looking?"
    - "What does our family do that might be new to someone else?"
    - "What could you say instead of “That’s weird”?"
    - "Has anyone ever made a face about something you like or do? What did you wish they had said?"
  tips:
    - "When {hero} points out a difference, answer calmly and factually instead of hushing. Noticing is fine; the skill is in what we say next."
    - "Make “That’s new to me” a family phrase, and add that people may choose not to explain themselves."
